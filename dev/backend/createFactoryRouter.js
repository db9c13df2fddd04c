import express from 'express';
import { createMemberFactory } from './memberFactory.js';

/** Exposes the member factory to tests whose runtime cannot load firebase-admin. */
export function createFactoryRouter(backend) {
  const methods = { ...createMemberFactory(backend), callOperation: backend.callOperation };
  return express.Router().post('/factory/:method', async (request, response) => {
    const { method } = request.params;
    if (!Object.hasOwn(methods, method)) return response.sendStatus(404);
    response.json({ result: await methods[method](...request.body) });
  });
}
