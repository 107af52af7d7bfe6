<resources>
  <color name="canvas">#f9fafb</color>
  <color name="surface">#ffffff</color>
  <color name="heading">#0f172a</color>
  <color name="muted">#5f6774</color>
  <color name="link">#2563eb</color>
  <color name="icon_background">#0f172a</color>
</resources>
