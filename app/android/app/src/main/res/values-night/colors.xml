<resources>
  <color name="accent">#83ADD3</color>
</resources>
