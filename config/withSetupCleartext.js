const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

/** @param {string} setupHost */
function createReleasePolicy(setupHost) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${setupHost}</domain>
  </domain-config>
</network-security-config>
`;
}

// A network security config overrides usesCleartextTraffic, which debug builds need for Metro.
const DEBUG_POLICY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

/**
 * Limits an Android release build's cleartext HTTP to `setupHost`.
 * @type {import('expo/config-plugins').ConfigPlugin<{ setupHost: string }>}
 */
function withSetupCleartext(config, { setupHost }) {
  const policyBySourceSet = {
    main: createReleasePolicy(setupHost),
    debug: DEBUG_POLICY,
    debugOptimized: DEBUG_POLICY,
  };

  const configWithManifest = withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async modConfig => {
      for (const [sourceSet, policy] of Object.entries(policyBySourceSet)) {
        const outputDirectory = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'res/xml',
        );
        await fs.mkdir(outputDirectory, { recursive: true });
        await fs.writeFile(
          path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
          policy,
        );
      }
      return modConfig;
    },
  ]);
}

module.exports = withSetupCleartext;
