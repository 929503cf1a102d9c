<?xml version="1.0" encoding="utf-8"?>
<!-- The dark theme of src/constants/themes.ts. -->
<resources>
    <color name="fourfold_background">#0A0A1F</color>
    <color name="fourfold_surface">#161633</color>
    <color name="fourfold_link">#9C99FF</color>

    <color name="fourfold_balance">#9C99FF</color>
    <color name="fourfold_savings">#4FD8C0</color>
    <color name="fourfold_crypto">#FFB454</color>
    <color name="fourfold_investments">#DD9BF5</color>
</resources>
