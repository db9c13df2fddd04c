export const BASE_PORTS = {
  functions: 5001,
  eventarc: 5002,
  tasks: 5003,
  hub: 5004,
  logging: 5005,
  firestore: 8080,
  metro: 8081,
  preview: 8082,
  firestoreWebsocket: 8085,
  fakeServices: 8090,
  auth: 9099,
};

/** All ports shift together, so that several stacks can run on one machine. */
export function getPorts(portOffset = Number(process.env.HIDAMARI_PORT_OFFSET ?? 0)) {
  if (!Number.isInteger(portOffset)) {
    throw new Error(`HIDAMARI_PORT_OFFSET must be an integer, got ${portOffset}`);
  }
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}
