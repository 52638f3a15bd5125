import { createRoot } from 'react-dom/client';
import { createRuntime } from '@/services/createRuntime';
import { AdBanner } from './page/AdBanner';
import { Page } from './page/Page';
import { followRealTime } from './page/realTime';
import { keepSaved, loadPhoneState } from './page/savedPhone';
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
followRealTime(phone);
keepSaved(phone);

createRoot(document.getElementById('page')!).render(
    <PhoneContext value={phone}>
        <Page />
    </PhoneContext>,
);
