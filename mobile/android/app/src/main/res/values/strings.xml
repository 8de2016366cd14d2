<resources>
  <string name="app_name">Samewhere</string>
</resources>