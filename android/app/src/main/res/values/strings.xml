<resources>
  <string name="app_name">Daymark</string>
  <string name="channel_reminder">Reminders</string>
  <string name="channel_pomodoro">Focus timer</string>
  <string name="channel_digest">Digests</string>
  <string name="channel_recording">Recording</string>
  <string name="share_failed">Daymark couldn’t read what you shared.</string>
  <string name="share_too_large">Daymark takes files of up to %1$d MB.</string>
  <string name="widget_small_name">Today</string>
  <string name="widget_small_description">How many tasks are due, and the first one.</string>
  <string name="widget_medium_name">Tasks and digest</string>
  <string name="widget_medium_description">Today’s tasks, alternating with your latest digest.</string>
  <string name="widget_placeholder">Open Daymark to see your day.</string>
</resources>
