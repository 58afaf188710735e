<resources>
    <color name="accent">#0a62b5</color>
    <color name="bootsplash_background">#f0f3f7</color>
</resources>
