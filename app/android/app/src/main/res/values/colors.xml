<resources>
  <color name="primary">#085CA7</color>
  <color name="accent">#085CA7</color>
</resources>
