<resources>
    <string name="app_name">時態跳跳</string>
</resources>
