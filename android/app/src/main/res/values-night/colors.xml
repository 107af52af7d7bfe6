<resources>
  <color name="canvas">#101010</color>
  <color name="surface">#1f1f1f</color>
  <color name="heading">#f9fafb</color>
  <color name="muted">#9ca3af</color>
  <color name="link">#60a5fa</color>
  <color name="icon_background">#0f172a</color>
</resources>
