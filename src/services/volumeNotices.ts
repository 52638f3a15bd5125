import { OBSTACLE_TEXTS, SILENT_FALLBACK_TEXT } from '@/config/messages';
import type { NoticeService } from './NoticeService';
import type { ServiceContext } from './ServiceContext';
import type { VolumeService } from './VolumeService';

/** Says why, whenever the phone would not do what was asked. */
export function explainRefusals(
    { device, stores, guarded }: ServiceContext,
    volume: VolumeService,
    notices: NoticeService,
) {
    const allowDnd = {
        label: 'Allow',
        run: guarded('access', () => device.permissions.request('dnd')),
    };

    volume.onReport(({ event, refusal, before }) => {
        const { silentFallback } = stores.levels.getState();
        if (refusal) {
            const mendable = refusal.obstacle === 'dnd' && !stores.access.getState().dnd;
            notices.show({
                icon: 'alert-triangle',
                text: OBSTACLE_TEXTS[refusal.obstacle],
                action: mendable ? allowDnd : undefined,
            });
        } else if (
            silentFallback &&
            event.type !== 'start' &&
            (!before.silentFallback || event.type === 'pick')
        ) {
            notices.show({ icon: 'bell-off', text: SILENT_FALLBACK_TEXT, action: allowDnd });
        }
    });
}
