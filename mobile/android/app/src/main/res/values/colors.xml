<resources>
  <color name="accent">#2F5FCC</color>
  <color name="background">#EDEEF2</color>
</resources>
