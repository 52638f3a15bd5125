@import './fonts.css';
@import './base.css';
@import './windows.css';
@import './parts.css';
@import './system.css';
@import './apps.css';
@import './controls.css';
