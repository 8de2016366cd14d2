<resources>
  <color name="accent">#8AACF8</color>
  <color name="background">#0B0E14</color>
</resources>
