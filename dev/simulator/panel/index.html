<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spinwell simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <header>
      <h1>Spinwell simulator</h1>
      <p>
        Wi-Fi network <code id="ssid"></code> with password
        <code id="password"></code>
      </p>
    </header>
    <nav id="appliances" aria-label="Washers"></nav>
    <main>
      <section class="washer" id="washer">
        <div class="display" role="status">
          <span id="state"></span>
          <strong id="countdown"></strong>
          <span id="detail"></span>
        </div>
        <div class="door"><div class="drum"></div></div>
        <p id="identity"></p>
      </section>
      <div class="controls">
        <section>
          <h2>Front panel</h2>
          <label><input type="checkbox" name="doorClosed" /> Door closed</label>
          <label
            ><input type="checkbox" name="remoteEnabled" /> Remote
            operation</label
          >
          <label
            >Course
            <select id="course"></select
          ></label>
          <div class="buttons">
            <button id="start" class="primary">Start</button>
            <button data-button="pause">Pause</button>
            <button data-button="resume">Resume</button>
            <button data-button="stop">Stop</button>
            <button data-button="cancelReservation">Cancel reservation</button>
          </div>
        </section>
        <section>
          <h2>Connection</h2>
          <label><input type="checkbox" name="hasPower" /> Plugged in</label>
          <label
            ><input type="checkbox" name="isAvailable" /> Wi-Fi is up</label
          >
          <p>
            To register this washer, press its network button when the app asks.
          </p>
          <div class="buttons">
            <button data-button="network" class="primary">
              Network button
            </button>
            <button data-button="factoryReset" class="danger">
              Factory reset
            </button>
          </div>
        </section>
        <section>
          <h2>Status</h2>
          <label
            >State
            <select name="state">
              <option>off</option>
              <option>idle</option>
              <option>reserved</option>
              <option>running</option>
              <option>paused</option>
              <option>finished</option>
              <option>error</option>
            </select>
          </label>
          <label
            >Error
            <select name="errorCode">
              <option value="" disabled>none</option>
              <option value="E01">E01 drain</option>
              <option value="E02">E02 water supply</option>
              <option value="E03">E03 unbalanced load</option>
              <option value="E04">E04 door lock</option>
              <option value="E05">E05 foam</option>
              <option value="E06">E06 drain filter</option>
              <option value="E07">E07 lint filter</option>
              <option value="E08">E08 overflow or leak</option>
              <option value="E09">E09 heater</option>
              <option value="E10">E10 motor</option>
              <option value="E11">E11 frozen</option>
              <option value="E12">E12 dosing pump</option>
              <option value="E99">E99 unknown to the app</option>
            </select>
          </label>
          <label
            >Detergent
            <select name="detergent">
              <option>ok</option>
              <option>low</option>
              <option>empty</option>
            </select>
          </label>
          <label
            >Softener
            <select name="softener">
              <option>ok</option>
              <option>low</option>
              <option>empty</option>
            </select>
          </label>
        </section>
        <section>
          <h2>Behavior</h2>
          <label
            >Speed
            <select name="speed">
              <option value="1">real time</option>
              <option value="10">10 times</option>
              <option value="60">60 times</option>
              <option value="300">300 times</option>
            </select>
          </label>
          <label
            >Load
            <select name="loadFactor">
              <option value="0.8">light</option>
              <option value="1">as estimated</option>
              <option value="1.3">heavy</option>
            </select>
          </label>
          <label
            >Commands
            <select name="commandMode">
              <option>accept</option>
              <option>reject</option>
              <option>delay</option>
              <option>ignore</option>
            </select>
          </label>
          <label
            >Downloads
            <select name="downloadMode">
              <option>succeed</option>
              <option>fail</option>
              <option>stall</option>
            </select>
          </label>
        </section>
      </div>
    </main>
    <p id="error" role="alert"></p>
  </body>
</html>
