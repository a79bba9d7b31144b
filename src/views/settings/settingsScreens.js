import PremiumScreen from '../premium/PremiumScreen';
import CrashLogScreen from './CrashLogScreen';
import LanguageScreen from './LanguageScreen';
import LicensesScreen from './LicensesScreen';
import LicenseTextScreen from './LicenseTextScreen';
import PrivacyPolicyScreen from './PrivacyPolicyScreen';
import ProfileScreen from './ProfileScreen';
import SisterAppsScreen from './SisterAppsScreen';

const settingsScreens = {
  CrashLog: CrashLogScreen,
  Language: LanguageScreen,
  Licenses: LicensesScreen,
  LicenseText: LicenseTextScreen,
  Premium: PremiumScreen,
  PrivacyPolicy: PrivacyPolicyScreen,
  Profile: ProfileScreen,
  SisterApps: SisterAppsScreen,
};

export default settingsScreens;
