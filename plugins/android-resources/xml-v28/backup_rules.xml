<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. With an include rule present, everything else is excluded. -->
<full-backup-content>
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
