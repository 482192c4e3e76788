/** A provider's payment sheet, open for as long as it is mounted. It reports no result: the server asks the gateway. */
export interface PaymentSheetProps {
  /** What the gateway's `charge` gave. */
  ticket: string;
  amount: number;
  onClose: () => void;
}
