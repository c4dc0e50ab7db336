<resources>
  <color name="splashscreen_background">#F6F1E7</color>
  <color name="iconBackground">#F6F1E7</color>
  <color name="colorPrimary">#33291F</color>
</resources>