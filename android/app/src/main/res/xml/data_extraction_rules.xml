<!-- Android 12 and later. Only what is included is copied. -->
<data-extraction-rules>
    <!-- A cloud backup skips the whole app above 25 MB, so samples stay out of it. -->
    <cloud-backup>
        <include domain="database" path="async-storage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage" />
        <include domain="file" path="samples" />
    </device-transfer>
</data-extraction-rules>
