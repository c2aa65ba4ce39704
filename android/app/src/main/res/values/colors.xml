<resources>
  <color name="colorPrimary">#2F5FCC</color>
  <color name="splashscreen_background">#0B0E14</color>
  <color name="window_background">#EDEEF2</color>
</resources>
