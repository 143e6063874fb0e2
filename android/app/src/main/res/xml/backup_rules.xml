<!-- Android 7 and 8, which cannot tell a cloud backup from a device transfer. -->
<full-backup-content>
    <include domain="database" path="async-storage" />
</full-backup-content>
