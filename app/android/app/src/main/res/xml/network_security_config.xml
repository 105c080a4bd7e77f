<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
</network-security-config>
