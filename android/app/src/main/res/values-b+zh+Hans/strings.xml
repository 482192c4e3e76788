<resources>
  <string name="app_name">"发卡弯"</string>
</resources>