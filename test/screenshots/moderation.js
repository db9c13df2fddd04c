import { TEST_LOGINS } from '../../dev/seed/logins.js';
import { openMemberPage } from '../support/moderationSteps.js';
import { OPERATION_URL_PATTERN } from '../support/operationFaults.js';

// No scenario completes a decision, so the seed's queues stay as they are.
const member = TEST_LOGINS.moderator;

const QUEUE_NAMES = ['idSubmissions', 'photos', 'reports', 'proposals'];
const EMPTY_RESULT = {
  items: [],
  nextCursor: null,
  idSubmissionCount: 0,
  photoCount: 0,
  reportCaseCount: 0,
  proposalCount: 0,
};

const pressAction = (app, name) => app.pressControl(app.t(`moderation.actions.${name}.label`));

async function captureReasonSheet(app, actionName, captureName) {
  await pressAction(app, actionName);
  await app.waitForText(app.t('moderation.reason.submitNote'));
  await app.capture(captureName);
}

async function closeReasonSheet(app) {
  await app.pressControl(app.t('common.close'));
  await app.waitForTextToDisappear(app.t('moderation.reason.submitNote'));
}

export default [
  {
    name: 'id-checks',
    async run({ openApp, t }) {
      let releaseRequests;
      const app = await openApp({
        member,
        faults: ({ holdOperation }) => (releaseRequests = holdOperation('listIdSubmissions')),
      });
      await app.waitForText(t('moderation.title'));
      await app.capture('loading');
      releaseRequests();
      await app.waitForText(t('moderation.id.erasure'));
      await app.capture('id-check');

      await pressAction(app, 'approveId');
      await app.capture('id-approve');
      await app.pressControl(t('common.cancel'));
      await captureReasonSheet(app, 'rejectId', 'id-reject');
      await closeReasonSheet(app);

      await app.pressControl(t('verification.review.selfie'));
      await app.capture('id-zoom');
      await app.pressControl(t('common.close'));
      await app.goOffline();
      await app.waitForText(t('common.offline'));
      await app.capture('offline');
    },
  },
  {
    name: 'photos',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await app.pressControl(t('moderation.queues.photos.tab'));
      await app.waitForText(t('moderation.photos.guideline'));
      await app.capture('photo');

      app.failOperation('decidePhoto', 'alreadyDecided');
      await pressAction(app, 'approvePhoto');
      await app.waitForText(t('errors.alreadyDecided'));
      await app.capture('already-decided');
      await app.waitForTextToDisappear(t('errors.alreadyDecided'));
      await app.pressControl(/^(Show the queue|一覧を表示)/);
      await app.waitForText(t('moderation.queues.photos.title'));
      await app.capture('queue-list');
    },
  },
  {
    name: 'reports',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await app.pressControl(t('moderation.queues.reports.tab'));
      await app.waitForText(t('moderation.member.profile'));
      await app.capture('report-child-safety');
      await captureReasonSheet(app, 'removeMember', 'report-remove');
      await closeReasonSheet(app);

      app.failOperation('decideReportCase', 'alreadyDecided');
      await pressAction(app, 'dismissReports');
      await app.capture('report-dismiss');
      await app.pressControl(t('moderation.actions.dismissReports.confirm'));
      await app.waitForText(t('errors.alreadyDecided'));
      await app.waitForTextToDisappear(t('errors.alreadyDecided'));
      await app.capture('report-evidence', { height: 1800 });
    },
  },
  {
    name: 'proposals',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await app.pressControl(t('moderation.queues.proposals.tab'));
      await app.waitForText(t('moderation.proposals.similar'));
      await app.capture('proposal');
      await app.pressControl(t('moderation.proposals.edit'));
      await app.waitForText(t('moderation.proposals.approveEdit'));
      await app.capture('proposal-edit', { height: 1400 });
    },
  },
  {
    name: 'empty',
    async run({ openApp, t }) {
      const app = await openApp({
        member,
        faults: ({ failOperation }) => failOperation('listIdSubmissions', 'permissionDenied'),
      });
      await app.waitForText(t('common.loadFailedTitle'));
      await app.capture('error');

      await app.page.route(OPERATION_URL_PATTERN, (route) =>
        route.fulfill({ json: { result: EMPTY_RESULT } }),
      );
      await app.pressControl(t('common.retry'));
      await app.pressControl(t('moderation.queue.refresh'));
      for (const queueName of QUEUE_NAMES) {
        await app.pressControl(t(`moderation.queues.${queueName}.tab`));
        await app.waitForText(t(`moderation.queues.${queueName}.emptyTitle`));
        await app.capture(`empty-${queueName}`);
      }
    },
  },
  {
    name: 'tools',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await app.pressControl(t('moderation.menu.title'));
      await app.capture('tools');
      await app.pressControl(t('moderation.audit.title'));
      await app.waitForText(/^(Member: |対象：)/);
      await app.capture('audit-log');
      await app.pressControl(t('common.back'));

      await app.pressControl(t('moderation.lookup.title'));
      await app.capture('lookup');
      await app.fillField(t('moderation.lookup.field'), 'nobody@example.com');
      await app.waitForText(t('moderation.lookup.emptyTitle'));
      await app.capture('lookup-empty');
      await app.fillField(t('moderation.lookup.field'), 'k');
      await app.waitForText(/^Kenji/);
      await app.capture('lookup-results');
    },
  },
  {
    name: 'member',
    async run({ openApp }) {
      const app = await openApp({ member });
      await openMemberPage(app, TEST_LOGINS.manWithPlan.email, /^Kenji/);
      await app.capture('member', { height: 2000 });
      await captureReasonSheet(app, 'suspendMember', 'member-suspend');
      await closeReasonSheet(app);
      await pressAction(app, 'grantModerator');
      await app.capture('member-grant-role');
    },
  },
  {
    name: 'deleted-member',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await openMemberPage(app, TEST_LOGINS.manWithPlan.email, /^Kenji/);
      await app.pressControl(t('common.back'));
      app.failOperation('getModeratedMember', 'notFound');
      await app.pressControl(/^Kenji/);
      await app.waitForText(t('moderation.member.goneTitle'));
      await app.capture('member-deleted');
    },
  },
  {
    name: 'image-failed',
    async run({ openApp, t }) {
      const app = await openApp({ member });
      await app.page.route(/\/media\/id\//, (route) => route.abort());
      await app.restart();
      await app.waitForText(t('moderation.image.reload'));
      await app.capture('id-image-failed');
    },
  },
  {
    name: 'suspended-member',
    async run({ openApp }) {
      const app = await openApp({ member });
      await openMemberPage(app, TEST_LOGINS.suspended.email, /\d\d(\u2060歳)?$/);
      await app.capture('member-suspended', { height: 1800 });
    },
  },
];
