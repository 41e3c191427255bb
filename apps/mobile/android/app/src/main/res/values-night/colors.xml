<resources>
    <color name="background">#070B16</color>
    <color name="primary">#9DB0FF</color>
</resources>
