import i18next from 'i18next';
import '../../libs/localization';

// The app sets its language at launch, which most tests skip.
i18next.changeLanguage('en');
