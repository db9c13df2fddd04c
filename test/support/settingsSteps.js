export async function openSettings(app) {
  await app.pressControl(app.t('common.tabs.Me'));
  await app.pressControl(app.t('profile.me.settings'));
}

/** From the Delete account screen: continues, fills in the form and submits it. */
export async function confirmDeletion(app, { password, confirmationWord = 'DELETE' }) {
  await app.pressControl(app.t('settings.deletion.continue'));
  await app.fillField(app.t('settings.deletion.wordLabel'), confirmationWord);
  await app.fillField(app.t('auth.currentPassword'), password);
  await app.pressControl(app.t('settings.deletion.submit'));
}

export async function openAccountDeletion(app) {
  await openSettings(app);
  await app.pressControl(app.t('settings.deletion.title'));
}
