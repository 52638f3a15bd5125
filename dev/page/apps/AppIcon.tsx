import { iconUri } from '../../phone/appIcons';

export const AppIcon = ({ packageName, size }: { packageName: string; size: number }) => (
    <img src={iconUri(packageName)} alt="" width={size} height={size} draggable={false} />
);
