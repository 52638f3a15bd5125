@import './fonts.css';
@import './base.css';
@import './windows.css';
