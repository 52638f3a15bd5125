export const AdBanner = () => <div className="ad-banner">Sample ad</div>;
