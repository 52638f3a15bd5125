import { createRoot } from 'react-dom/client';
import { createRuntime } from '@/services/createRuntime';
import { AdBanner } from './page/AdBanner';
import { followFontScale } from './page/fontScale';
import { Page } from './page/Page';
import { followRealTime } from './page/realTime';
import { keepSaved, loadPhoneState } from './page/savedPhone';
import { connectSpeaker } from './page/speaker';
import { PhoneContext } from './page/usePhone';
import { fitToPage, screenSizeForPage } from './page/viewport';
import { createWindowPhone } from './page/windowPhone';
import { createPhone } from './phone/createPhone';

const phone = createPhone({
    launch: createRuntime,
    adBanner: <AdBanner />,
    initialState: loadPhoneState(),
    screenSize: screenSizeForPage,
});

window.phone = createWindowPhone(phone);
fitToPage(phone);
followFontScale(phone);
followRealTime(phone);
connectSpeaker(phone);
keepSaved(phone);

createRoot(document.getElementById('page')!).render(
    <PhoneContext value={phone}>
        <Page />
    </PhoneContext>,
);
