import { TEST_PASSWORD } from '../settings.js';

const createLogin = (email, description) => ({ email, password: TEST_PASSWORD, description });

export const TEST_LOGINS = {
  woman: createLogin('aoi@example.com', 'Verified mother with likes, matches and chats'),
  manWithPlan: createLogin('kenji@example.com', 'Father with a plan, chatting with Aoi'),
  manWithoutPlan: createLogin('sho@example.com', 'Man without a plan, matched with Aoi'),
  unverified: createLogin('mio@example.com', 'Mother who has not submitted an ID'),
  suspended: createLogin('suspended@example.com', 'Suspended member'),
  moderator: createLogin('moderator@example.com', 'Moderator with items in every queue'),
};
