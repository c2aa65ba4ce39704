<resources>
  <color name="colorPrimary">#7FA4F5</color>
  <color name="window_background">#0B0E14</color>
</resources>
