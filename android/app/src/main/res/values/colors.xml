<resources>
    <color name="brand_tint">#FFF5ED</color>
    <color name="card">#FFFFFF</color>
    <color name="brand_text">#A84F00</color>
    <color name="text">#2B2B2B</color>
    <color name="vial">#C96A0A</color>
</resources>
