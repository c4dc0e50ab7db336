<resources>
  <string name="app_name">Quarter Turn</string>
</resources>