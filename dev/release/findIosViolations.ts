/** The contents of XML property lists. */
interface IosPropertyLists {
  infoPlist: string;
  privacyManifest: string;
  modulePrivacyManifests: string[];
}

const NO_DATA_USE_DECLARATIONS = [
  '<key>NSPrivacyTracking</key><false/>',
  '<key>NSPrivacyTrackingDomains</key><array/>',
  '<key>NSPrivacyCollectedDataTypes</key><array/>',
];

/** An API category, or a reason code such as `CA92.1`. */
const REQUIRED_REASON_PATTERN = /<string>(NSPrivacyAccessedAPI\w+|[0-9A-Z]{4}\.\d)<\/string>/g;

const FORBIDDEN_INFO_KEY_PATTERN = /\w+UsageDescription|NSBonjourServices|NSAppTransportSecurity/g;

/** Returns one message for each missing privacy declaration and each permission or network key. */
export function findIosViolations({
  infoPlist,
  privacyManifest,
  modulePrivacyManifests,
}: IosPropertyLists): string[] {
  const compactManifest = privacyManifest.replace(/\s/g, '');
  const requiredReasons = new Set(modulePrivacyManifests.join('').match(REQUIRED_REASON_PATTERN));
  const missingDeclarations = [...NO_DATA_USE_DECLARATIONS, ...requiredReasons].filter(
    (declaration) => !compactManifest.includes(declaration),
  );
  const forbiddenKeys = infoPlist.match(FORBIDDEN_INFO_KEY_PATTERN) ?? [];
  return [
    ...missingDeclarations.map((declaration) => `PrivacyInfo.xcprivacy lacks ${declaration}.`),
    ...forbiddenKeys.map((key) => `Info.plist contains ${key}.`),
  ];
}
