<resources>
    <color name="page">#F3F7FF</color>
    <color name="icon_ground">#0B4A40</color>
</resources>
