import type { ReactNode, SyntheticEvent } from 'react';

/** app-window.css turns these variables into the app's safe-area insets. */
function setFrameInsets(event: SyntheticEvent<HTMLIFrameElement>): void {
  const rootStyle = event.currentTarget.contentDocument?.documentElement.style;
  rootStyle?.setProperty('--frame-inset-top', '47px');
  rootStyle?.setProperty('--frame-inset-bottom', '34px');
}

export function PhoneFrame(): ReactNode {
  return (
    <div className="phone">
      <iframe title="Putback" src="/?bare" onLoad={setFrameInsets} />
      <div className="phone-cutout" />
      <div className="phone-home-indicator" />
    </div>
  );
}
