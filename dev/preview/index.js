import '@expo/metro-runtime';
import { BASE_PORTS, getPorts } from '../ports.js';
import { renderPhoneFrame } from './renderPhoneFrame.js';
import { renderPreviewApp } from './renderPreviewApp.js';

const MIN_DESKTOP_WIDTH_PX = 600;

// The stack runs on the machine that serves this page, with its ports shifted like the page's.
const host = location.hostname;
const ports = getPorts(Number(location.port) - BASE_PORTS.preview);

if (window.innerWidth >= MIN_DESKTOP_WIDTH_PX) {
  renderPhoneFrame(`http://${host}:${ports.fakeServices}`);
} else {
  renderPreviewApp({ host, ports });
}
