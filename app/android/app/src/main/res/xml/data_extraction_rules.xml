<!-- From Android 12, allowBackup no longer stops a transfer to another phone. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" />
    <exclude domain="file" />
    <exclude domain="database" />
    <exclude domain="sharedpref" />
  </device-transfer>
</data-extraction-rules>
