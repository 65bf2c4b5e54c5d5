<resources>
    <color name="primary">#8FC4FF</color>
    <color name="gradient_start">#0A1424</color>
    <color name="gradient_end">#0D3445</color>
</resources>
