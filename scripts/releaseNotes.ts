const HEADINGS = { feat: 'Features', fix: 'Fixes', perf: 'Performance' };

/** Markdown from commit subjects. Other types of commit are not news to users. */
export function releaseNotes(subjects: string[]): string {
    const sections = Object.entries(HEADINGS).flatMap(([type, heading]) => {
        const prefix = new RegExp(`^${type}(\\([^)]*\\))?!?: `);
        const lines = subjects
            .filter((subject) => prefix.test(subject))
            .map((subject) => `- ${subject.replace(prefix, '')}`);
        return lines.length > 0 ? [`## ${heading}\n\n${lines.join('\n')}`] : [];
    });
    return sections.join('\n\n') || 'Maintenance only.';
}
