import { NOTICE_MS, NOTICE_WITH_ACTION_MS } from '@/config/timings';
import { setIfChanged } from '@/store/changes';
import type { Notice } from '@/types/notices';
import type { ServiceContext } from './ServiceContext';
import { createTimer } from './timer';

/** One short message at a time. The panel shows it, else the app, else a window of its own. */
export function createNoticeService(context: ServiceContext) {
    const { notice: store } = context.stores;
    const timer = createTimer(context, 'notice', dismiss);

    function dismiss() {
        timer.set(null);
        setIfChanged(store, { current: null });
    }

    /** Running a notice's action dismisses it. */
    function show({ action, ...notice }: Notice) {
        timer.set(action ? NOTICE_WITH_ACTION_MS : NOTICE_MS);
        if (!action && store.getState().current?.text === notice.text) {
            return;
        }
        const run = () => {
            dismiss();
            action?.run();
        };
        store.setState({ current: action ? { ...notice, action: { ...action, run } } : notice });
    }

    return { show, dismiss };
}

export type NoticeService = ReturnType<typeof createNoticeService>;
