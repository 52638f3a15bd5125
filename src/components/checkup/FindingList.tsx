import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import type { Finding } from './findings';
import { RemedyButton } from './RemedyButton';

interface FindingListProps {
    heading: string;
    findings: Finding[] | undefined;
}

export function FindingList({ heading, findings }: FindingListProps) {
    if (!findings) {
        return null;
    }
    return (
        <>
            <SectionHeading title={heading} />
            <Card flush role="list" aria-label={heading}>
                {findings.map(({ verdict, icon, title, text, remedy }, index) => (
                    <View key={title} role="listitem">
                        {index > 0 && <Divider />}
                        <ListRow
                            title={title}
                            description={text}
                            icon={icon}
                            wellTone={verdict === 'problem' ? 'caution' : 'text'}
                            trailing={verdict === 'fine' && <Icon name="check" tone="granted" />}
                            style={verdict !== 'fine' && styles.atStart}
                        >
                            {remedy && (
                                <View style={styles.atStart}>
                                    <RemedyButton remedy={remedy} />
                                </View>
                            )}
                        </ListRow>
                    </View>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    atStart: { alignItems: 'flex-start' },
});
