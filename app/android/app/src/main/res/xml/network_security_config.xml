<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- A home server's certificate often comes from its owner's own authority. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
