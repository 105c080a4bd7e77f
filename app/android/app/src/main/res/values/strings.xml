<resources>
  <string name="app_name">Field Job</string>
  <string name="channel_updates">Tickets and messages</string>
  <string name="channel_background">Running in the background</string>
</resources>
