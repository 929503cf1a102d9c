<?xml version="1.0" encoding="utf-8"?>
<!-- The light theme of src/constants/themes.ts. -->
<resources>
    <color name="fourfold_background">#F4F4F9</color>
    <color name="fourfold_surface">#FFFFFF</color>
    <color name="fourfold_link">#3A36C9</color>

    <color name="fourfold_balance">#4B47E0</color>
    <color name="fourfold_savings">#17B39B</color>
    <color name="fourfold_crypto">#F5A031</color>
    <color name="fourfold_investments">#C262E6</color>

    <!-- The launcher icon's background, in both themes. -->
    <color name="fourfold_brand">#0B0A5C</color>
</resources>
