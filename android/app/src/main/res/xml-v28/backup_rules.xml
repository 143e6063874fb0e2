<!-- Android 9 to 11: the same rules as in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="async-storage" />
    <include domain="file" path="samples" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
