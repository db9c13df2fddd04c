// Text lengths are UTF-16 code units: JavaScript's `.length` and the rules' `size()`.
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_INTRO_LENGTH = 1000;
export const MAX_OCCUPATION_LENGTH = 50;
export const MAX_PARENT_TEXT_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_REVIEW_NOTE_LENGTH = 300;
export const MAX_COMMUNITY_NAME_LENGTH = 40;
export const MAX_COMMUNITY_DESCRIPTION_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;

export const MIN_AGE = 18;
export const MAX_AGE = 99;
export const MIN_HEIGHT_CM = 130;
export const MAX_HEIGHT_CM = 220;
export const MAX_CHILDREN_COUNT = 10;
export const MAX_CHILD_AGE = 60;

export const MAX_PHOTO_COUNT = 6;
export const MAX_IMAGE_MEGABYTES = 10;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 64;
export const MAX_IMAGE_EDGE_PX = 1080;

export const MAX_JOINED_COMMUNITY_COUNT = 100;
export const MAX_PINNED_COMMUNITY_COUNT = 3;
export const MAX_OPEN_PROPOSAL_COUNT = 3;

export const PAGE_SIZE = 20;
export const MAX_FILTER_PREFECTURE_COUNT = 10;
export const RESULTS_PER_AD = 10;
export const DAILY_LIKE_LIMIT = 30;

export const MESSAGE_PAGE_SIZE = 30;
export const MESSAGE_COUNT_TO_UNMASK = 10;
export const REPORT_COUNT_TO_HIDE = 3;
export const REPORT_EVIDENCE_MESSAGE_COUNT = 20;

export const UPLOADS_PER_HOUR = 30;
export const ID_SUBMISSIONS_PER_DAY = 5;
export const REPORTS_PER_DAY = 10;
export const MESSAGES_PER_MINUTE = 60;
export const READS_PER_HOUR = 1200;
