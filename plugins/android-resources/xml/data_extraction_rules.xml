<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- AsyncStorage only. SecureStore's values cannot be decrypted on another device. -->
  <device-transfer>
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
