import express from 'express';
import { renderPortrait } from '../art/portraits.js';
import { renderIdCard } from '../seed/renderIdCard.js';

const SAMPLE_MEMBER = {
  gender: 'female',
  variantIndex: 3,
  nickname: 'Sample',
  birthDate: '1990-04-01',
};

/** Serves the images that the fake camera and the fake picker return. */
export function createSampleImageRouter() {
  return express
    .Router()
    .get('/samples/id-card.jpg', async (request, response) => {
      response.type('jpeg').send(await renderIdCard(SAMPLE_MEMBER));
    })
    .get('/samples/portrait.jpg', async (request, response) => {
      response.type('jpeg').send(await renderPortrait({ ...SAMPLE_MEMBER, photoIndex: 0 }));
    });
}
