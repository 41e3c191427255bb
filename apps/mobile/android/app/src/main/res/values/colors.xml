<resources>
    <color name="background">#F7F8FB</color>
    <color name="primary">#2745D6</color>
    <color name="logo_background">#2745D6</color>
</resources>
