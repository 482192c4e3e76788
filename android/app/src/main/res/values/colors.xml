<resources>
  <color name="splashscreen_background">#08090C</color>
  <color name="iconBackground">#08090C</color>
  <color name="colorPrimary">#4DA3FF</color>
  <color name="activityBackground">#08090C</color>
</resources>