<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="control.css" />
    <script type="module" src="control.js"></script>
    <title>Hidamari control page</title>
  </head>
  <body>
    <header>
      <div>
        <h1>Hidamari control page</h1>
        <p>Commands the fakes and plays the other members, so one person can try the whole path.</p>
      </div>
      <a id="preview-link" class="button primary" target="_blank">Open the preview</a>
    </header>
    <main>
      <section>
        <h2>Test logins</h2>
        <p>Password: <code id="password"></code></p>
        <ul id="logins"></ul>
      </section>
      <section>
        <h2>Play the other side</h2>
        <p>Acts for the moderator, or for the people this member has liked or matched.</p>
        <form id="actions">
          <label
            >Member’s e-mail address
            <input name="email" list="emails" value="aoi@example.com" autocomplete="off"
          /></label>
          <datalist id="emails"></datalist>
          <label>Reply (optional) <input name="body" autocomplete="off" /></label>
          <div class="buttons">
            <button value="sendReply">Reply in latest chat</button>
            <button value="returnLike">Return the latest like</button>
            <button value="approvePending">Approve photos and ID</button>
            <button value="expirePlan">Expire the plan</button>
          </div>
          <p>With no address, Approve empties both queues.</p>
          <output id="action-result"></output>
        </form>
      </section>
      <section>
        <h2>Faults</h2>
        <p>Apply at once to every running copy of the app.</p>
        <form id="fake-state">
          <label class="row">Offline <input type="checkbox" name="isOffline" /></label>
          <label class="row">Uploads fail <input type="checkbox" name="shouldFailUploads" /></label>
          <label class="row">Camera denied <input type="checkbox" name="isCameraDenied" /></label>
          <label class="row"
            >Photo access denied <input type="checkbox" name="arePhotosDenied"
          /></label>
          <label class="row"
            >Notifications denied <input type="checkbox" name="areNotificationsDenied"
          /></label>
          <label class="row">
            Purchases
            <select name="billingOutcome">
              <option value="purchased">Succeed</option>
              <option value="cancelled">Are cancelled</option>
              <option value="failed">Fail</option>
              <option value="interrupted">Are paid, then interrupted</option>
              <option value="unavailable">Are unavailable</option>
            </select>
          </label>
        </form>
      </section>
      <section>
        <h2>E-mails</h2>
        <ul id="email-links" data-empty="Password reset and verification links appear here."></ul>
      </section>
      <section class="wide">
        <h2>Sent pushes</h2>
        <ul id="pushes" data-empty="Pushes appear here as they are sent."></ul>
      </section>
    </main>
  </body>
</html>
