<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Roamwell collar console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <header>
      <h1>Roamwell <span>collar console</span></h1>
      <nav id="dogs" aria-label="Dogs"></nav>
    </header>
    <p id="connection-error" class="error" role="alert"></p>
    <p id="action-error" class="error" role="alert"></p>
    <main>
      <section id="map-card" class="card" aria-label="Demo farm">
        <div id="map"></div>
        <p id="map-hint"></p>
      </section>
      <section id="collar-card" class="card" aria-label="Collar">
        <div id="collar-title" class="row"></div>
        <div id="summary" class="row"></div>
        <div id="controls"></div>
        <h2 id="log-title">What the collar did</h2>
        <ol id="log" tabindex="0" aria-labelledby="log-title"></ol>
      </section>
      <section class="card" aria-labelledby="unclaimed-title">
        <h2 id="unclaimed-title">Unclaimed collars</h2>
        <p class="note">Add a dog in the app, then scan a code or type its serial.</p>
        <ul id="unclaimed"></ul>
      </section>
      <section class="card">
        <h2 id="pushes-title">Pushes</h2>
        <ol id="pushes" class="messages" tabindex="0" aria-labelledby="pushes-title"></ol>
      </section>
      <section class="card">
        <h2 id="mail-title">E-mail</h2>
        <ol id="mail" class="messages" tabindex="0" aria-labelledby="mail-title"></ol>
      </section>
    </main>
  </body>
</html>
